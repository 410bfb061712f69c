import { createLinedPanel } from '../createElements';
import { layOutPanel } from '../elementLayout';
import { PAGE_RECT } from '../geometry';

const PANEL = createLinedPanel({ x: 20, y: 380, width: 200, height: 150 }, 'Fog\nRain\nSun\nStars');

test('a wider line spacing keeps the end of a story on the page', () => {
  const { height, upwardGrowth } = layOutPanel(PANEL, 64);

  expect(PANEL.y - upwardGrowth + height).toBe(PAGE_RECT.height);
});

test('a panel that was dragged partly off the page stays there', () => {
  expect(layOutPanel({ ...PANEL, y: 500 }, 32).upwardGrowth).toBe(0);
});
