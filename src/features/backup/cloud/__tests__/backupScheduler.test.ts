import { millisecondsInMinute } from 'date-fns/constants';
import { createFakeClock } from '../../../../../dev/fakes/fakeClock';
import { createFakeLifecycle } from '../../../../../dev/fakes/fakeLifecycle';
import { createFakeCrashReporter } from '../../../../../dev/fakes/recordingFakes';
import { yieldToEventLoop } from '../../../../utils/yieldToEventLoop';
import { startBackupScheduler } from '../backupScheduler';
import type { PendingWork } from '../pendingWork';

/** Returns after the first run. `runMinutes` records the minute at which each run starts. */
async function startScheduler(pendingWork: PendingWork, isSuccess = true) {
  const clock = createFakeClock(0, 'UTC');
  const lifecycle = createFakeLifecycle();
  const runMinutes: number[] = [];
  const scheduler = startBackupScheduler(
    { clock, lifecycle, crashReporter: createFakeCrashReporter() },
    {
      getPendingWork: () => pendingWork,
      async runBackup() {
        runMinutes.push(clock.getNow() / millisecondsInMinute);
        return isSuccess;
      },
    },
  );
  await yieldToEventLoop();

  async function advanceMinutes(minuteCount: number) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      clock.setNow(clock.getNow() + millisecondsInMinute);
      await yieldToEventLoop();
    }
  }
  return { ...scheduler, lifecycle, runMinutes, advanceMinutes };
}

test('does not run again without pending work', async () => {
  const { requestRun, advanceMinutes, runMinutes } = await startScheduler('none');

  requestRun();
  await advanceMinutes(5);

  expect(runMinutes).toEqual([0]);
});

test('batches a burst of edits into one later run', async () => {
  const { requestRun, advanceMinutes, runMinutes } = await startScheduler('edits');

  requestRun();
  requestRun();
  await advanceMinutes(5);

  expect(runMinutes).toEqual([0, 1]);
});

test('uploads a new file at once', async () => {
  const { requestRun, runMinutes } = await startScheduler('files');

  requestRun();

  expect(runMinutes).toEqual([0, 0]);
});

test('does not start a run during another', async () => {
  const { requestRun, runMinutes } = await startScheduler('files');

  requestRun();
  requestRun();

  expect(runMinutes).toEqual([0, 0]);
});

test('uploads batched edits when the app leaves the foreground', async () => {
  const { lifecycle, runMinutes } = await startScheduler('edits');

  lifecycle.enterBackground();

  expect(runMinutes).toEqual([0, 0]);
});

test('doubles the delay after each failure, up to 30 minutes', async () => {
  const { advanceMinutes, runMinutes } = await startScheduler('files', false);

  await advanceMinutes(91);

  expect(runMinutes).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a write does not shorten the delay after a failure', async () => {
  const { requestRun, runMinutes } = await startScheduler('files', false);

  requestRun();

  expect(runMinutes).toEqual([0]);
});

test('does not retry once it is stopped', async () => {
  const { stopRuns, advanceMinutes, runMinutes } = await startScheduler('files', false);

  stopRuns();
  await advanceMinutes(5);

  expect(runMinutes).toEqual([0]);
});
