import type { Page } from '@playwright/test';

export const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];
export const report = (work: string, value: number | string, unit = 'ms') =>
  console.log(`${(typeof value === 'number' ? value.toFixed(0) : value).padStart(8)} ${unit}  ${work}`);

export const slowDown = async (page: Page) =>
  (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });

/**
 * From the event to the end of the first frame in which `selector` is there with other content.
 * Nothing else may run in the page meanwhile, so the target is found first and the raw input sent after.
 */
export async function timeToChange(
  page: Page,
  eventType: string,
  selector: string,
  act: () => Promise<unknown>,
  settleMs = 500,
) {
  await page.waitForTimeout(settleMs);
  const result = await page.evaluateHandle(
    ([type, target]: any) => {
      // The last, since the screens underneath come first.
      const content = () => {
        const found: any = [...document.querySelectorAll(target)].at(-1);
        return found?.matches('input, textarea') ? found.value : found?.innerHTML;
      };
      const before = content();
      let start = 0;
      addEventListener(type, () => (start = performance.now()), { capture: true, once: true });
      const timing = new Promise((resolve, reject) => {
        setTimeout(() => reject(new Error(`${target} did not change.`)), 15_000);
        const check = () => {
          if (!start || !content() || content() === before) return;
          changes.disconnect();
          removeEventListener('input', check);
          const channel = new MessageChannel();
          channel.port1.onmessage = () => {
            resolve({ ms: performance.now() - start });
          };
          requestAnimationFrame(() => channel.port2.postMessage(null));
        };
        const changes = new MutationObserver(check);
        // A field's own text changes with no mutation.
        addEventListener('input', check);
        changes.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
      });
      timing.catch(() => undefined);
      return { timing };
    },
    [eventType, selector],
  );
  await act();
  return result.evaluate(({ timing }) => timing as Promise<{ ms: number }>);
}

export async function timeTap(page: Page, target, selector: string, settleMs?) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  return timeToChange(
    page,
    'pointerup',
    selector,
    () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2),
    settleMs,
  );
}

let waiting: (() => void) | undefined;

/** Hands over to the other of two runs, if there is one, until it hands back. */
const takeTurns = () =>
  waiting ? new Promise<void>((resume) => (waiting!(), (waiting = resume))) : undefined;

/** Runs the two a round at a time, in turns, so that a machine's slow minutes fall on both alike. */
export function inLockstep<T>(first: () => Promise<T>, second: () => Promise<T>) {
  const finish = () => {
    const other = waiting;
    waiting = undefined;
    other?.();
  };
  const secondRun = new Promise<void>((resume) => (waiting = resume)).then(second).finally(finish);
  return Promise.all([first().finally(finish), secondRun]);
}

export async function repeat<T>(rounds: number, run: (round: number) => Promise<T>) {
  const results: T[] = [];
  for (let round = 0; round < rounds; round++) {
    results.push(await run(round));
    await takeTurns();
  }
  return results;
}

export const medianMs = (results: { ms: number }[]) => median(results.map(({ ms }) => ms));

/** Types a digit and takes it back, over and over. */
export async function timeTyping(app, label: string, selector: string) {
  await app.input(label).click();
  await app.page.keyboard.press('End');
  return medianMs(
    await repeat(20, (round) =>
      timeToChange(
        app.page,
        'keydown',
        selector,
        () => app.page.keyboard.press(round % 2 ? 'Backspace' : '5'),
        300,
      ),
    ),
  );
}
