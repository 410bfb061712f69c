import { AxiosError } from 'axios';
import type { TestServices } from '../createTestServices';

/**
 * `lostRequest` fails before the server acts and `lostResponse` after it. `appStop` completes one
 * asynchronous step and runs no further code, as when the system kills the app.
 */
type Fault = 'lostRequest' | 'lostResponse' | 'fileFailure' | 'databaseFailure' | 'appStop';

type RunWithFault = (
  phone: TestServices,
  action: (faultyPhone: TestServices) => Promise<unknown>,
) => Promise<void>;

const NETWORK_STEPS = {
  httpClient: ['get', 'delete'],
  fileTransfer: ['uploadFile', 'downloadFile'],
};
const FILE_STEPS = {
  files: [
    'exists',
    'getSize',
    'listDirectory',
    'readText',
    'writeText',
    'copyFile',
    'moveFile',
    'remove',
  ],
  zipArchives: ['createZip', 'listEntries', 'extractZip'],
};

/** The names of the methods at which each fault can occur, by service. */
const STEPS: Record<Fault, Record<string, string[]>> = {
  lostRequest: NETWORK_STEPS,
  lostResponse: NETWORK_STEPS,
  fileFailure: FILE_STEPS,
  databaseFailure: { database: ['insert', 'update', 'delete', 'transaction'] },
  appStop: { ...FILE_STEPS, ...NETWORK_STEPS },
};

function interceptSteps(
  phone: TestServices,
  fault: Fault,
  intercept: (runStep: () => unknown) => unknown,
) {
  const faultyPhone = { ...phone };
  for (const [serviceName, methodNames] of Object.entries(STEPS[fault])) {
    const service = phone[serviceName];
    faultyPhone[serviceName] = Object.create(service);
    for (const name of methodNames) {
      faultyPhone[serviceName][name] = (...args) => intercept(() => service[name](...args));
    }
  }
  return faultyPhone;
}

function injectFault(fault: Fault, runStep: () => unknown, onStop: () => void) {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  switch (fault) {
    case 'databaseFailure':
      throw new Error('database or disk is full');
    case 'fileFailure':
      return Promise.reject(new Error('EIO: i/o error'));
    case 'lostRequest':
      return Promise.reject(networkError);
    case 'lostResponse':
      return Promise.resolve(runStep()).then(() => Promise.reject(networkError));
    case 'appStop':
      return Promise.resolve(runStep()).then(() => new Promise(() => onStop()));
  }
}

/**
 * Runs `scenario` once for each step of the action that it passes to `runWithFault`, with `fault`
 * injected at that step. The action's own rejection is ignored.
 */
export async function repeatForEachStep(
  fault: Fault,
  scenario: (runWithFault: RunWithFault) => Promise<void>,
) {
  let faultIndex = 0;
  let stepCount = 0;

  const runWithFault: RunWithFault = (phone, action) =>
    new Promise(resolve => {
      stepCount = 0;
      const faultyPhone = interceptSteps(phone, fault, runStep =>
        stepCount++ === faultIndex ? injectFault(fault, runStep, resolve) : runStep(),
      );
      Promise.allSettled([action(faultyPhone)]).then(() => resolve());
    });

  do {
    await scenario(runWithFault).catch(error => {
      error.message = `with ${fault} at step ${faultIndex}: ${error.message}`;
      throw error;
    });
    faultIndex += 1;
  } while (faultIndex <= stepCount);
  expect(stepCount).toBeGreaterThan(0);
}
