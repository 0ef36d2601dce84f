// These run in the page, from their source text, so they can use nothing else from here.
declare const seen;

/** Notes what the mouse does, in `seen`. */
export function watchInput() {
  (window as any).seen = { loadedAt: Date.now(), clicks: 0, offset: null };
  addEventListener(
    'mousemove',
    (event) => (seen.offset = [event.screenX - event.clientX, event.screenY - event.clientY]),
    true,
  );
  // If the page has moved under the mouse, the click is kept from the app, and the test can click again.
  const guard = (event) => {
    if (!event.isTrusted) return;
    seen.hasMissed = !seen.target?.contains(event.target);
    if (event.type === 'click') seen.clicks++;
    if (seen.hasMissed) event.stopImmediatePropagation();
  };
  for (const type of ['pointerdown', 'mousedown', 'click']) addEventListener(type, guard, true);
}

/** Each request carries the answer to the last question and any uncaught errors, and fetches the next question. */
export function answerQuestions() {
  let answer = {};
  const faults: string[] = [];
  // Layout that takes a second frame is reported as an error, and is none.
  addEventListener('error', ({ message }) => /ResizeObserver loop/.test(message) || faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) => faults.push(String(reason)));
  setInterval(() => {
    // It waits for the reply, since WebKit puts off printing while a request is under way.
    const request = new XMLHttpRequest();
    request.open('POST', '/question', false);
    try {
      request.send(JSON.stringify({ ...answer, faults }));
    } catch {
      // The storage process also carries the requests, and a test has just killed it.
      return;
    }
    if (request.status !== 200 || !request.responseText) return;
    faults.length = 0;
    const { id, source } = JSON.parse(request.responseText);
    answer = { id, value: (0, eval)(source) };
  }, 30);
}

/** The middle of a control on the screen, if a click there would reach it. */
export function spotOf(pattern: string) {
  for (const control of document.querySelectorAll<HTMLElement>(
    '[role=button], [role=tab], input, textarea',
  )) {
    if (!new RegExp(pattern).test(control.getAttribute('aria-label') ?? control.innerText.trim())) continue;
    if (control.closest('[aria-hidden=true], [aria-disabled=true]')) continue;
    control.scrollIntoView({ block: 'nearest' });
    const box = control.getBoundingClientRect();
    const middle = [box.x + box.width / 2, box.y + box.height / 2].map(Math.round);
    if (!control.contains(document.elementFromPoint(middle[0], middle[1]))) continue;
    seen.target = control;
    return middle.map((each, axis) => each + seen.offset[axis]);
  }
  return null;
}

/** Gives what it read last time, and reads again through a frame, whose storage is always alive. */
export function storedRecords() {
  if (!seen.reader) {
    seen.reader = document.head.appendChild(document.createElement('iframe'));
    const opening = seen.reader.contentWindow.indexedDB.open('records');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('records').objectStore('records').getAll();
      reading.onsuccess = () => {
        opening.result.close();
        seen.reader.remove();
        Object.assign(seen, { reader: null, stored: reading.result.join() });
      };
    };
  }
  return seen.stored ?? '';
}
