// WebKitGTK's MiniBrowser on a screen of its own, worked by a real mouse and keyboard. WebDriver would hide what
// is under test: its sessions are all private, and neither print nor show a file chooser.
import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

const miniBrowser = () =>
  process.env.MINIBROWSER_PATH ?? run('dpkg', '-L', 'libwebkit2gtk-4.1-0').match(/^.*\/MiniBrowser$/m)![0];

/** Ends a process of ours along with those that it started. */
async function end(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  process.kill(-child.pid!, signal);
  await once(child, 'exit');
}

export async function openDesktop(url: string, isPrivate: boolean, logPath: string) {
  const home = mkdtempSync(`${tmpdir()}/webkit-`);
  const files = `${home}/files`;
  const settings = `${home}/.config/glib-2.0/settings`;
  for (const folder of [files, settings]) mkdirSync(folder, { recursive: true });
  // A typed path races with the chooser's own completion, so the chooser starts where the file is.
  writeFileSync(`${settings}/keyfile`, "[org/gtk/settings/file-chooser]\nstartup-mode='cwd'\n");
  const log = openSync(logPath, 'w');
  const screen = spawn('Xvfb', '-displayfd 1 -nolisten tcp -noreset -screen 0 1280x1024x24'.split(' '), {
    detached: true,
    stdio: ['ignore', 'pipe', log],
  });
  const [display] = await once(screen.stdout!, 'data');
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    DISPLAY: `:${parseInt(display)}`,
    GSETTINGS_BACKEND: 'keyfile',
    LANG: 'C.UTF-8',
    // No printer, session bus or graphics card is looked for.
    GTK_PRINT_BACKENDS: 'file',
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
    NO_AT_BRIDGE: '1',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  const browser = spawn(miniBrowser(), [...(isPrivate ? ['--private'] : []), url], {
    cwd: files,
    env,
    detached: true,
    stdio: ['ignore', log, log],
  });

  const xdotool = async (...args) =>
    (await promisify(execFile)('xdotool', args.map(String), { env })).stdout.trim();
  const windowNamed = (title, by = '--name') => xdotool('search', '--onlyvisible', by, title).catch(() => '');

  const windowOnceOpen = async (title, by?) => {
    await expect
      .poll(() => windowNamed(title, by), { message: `${title} opens`, intervals: [100] })
      .not.toBe('');
    return windowNamed(title, by);
  };

  /** A dialog drops input until it is ready, and does not say when that is. So it is answered until it closes. */
  async function chooseFirstRow(title, rowY, confirmKey) {
    const dialog = await windowOnceOpen(title);
    await expect(async () => {
      // The row is clicked to the right of the browser's window, so that a click too many hits nothing.
      if (await windowNamed(title))
        await xdotool(
          'windowmove',
          dialog,
          0,
          0,
          'mousemove',
          560,
          rowY,
          'sleep',
          0.3,
          'click',
          1,
          'key',
          confirmKey,
        );
      await expect.poll(() => windowNamed(title), { timeout: 1500, intervals: [100] }).toBe('');
    }).toPass({ intervals: [100] });
  }

  async function pdfIn(folder) {
    const isWhole = (name) => name.endsWith('.pdf') && readFileSync(`${folder}/${name}`).includes('%%EOF');
    await expect.poll(() => readdirSync(folder).some(isWhole), 'A PDF is written').toBe(true);
    const name = readdirSync(folder).find(isWhole)!;
    return { name, bytes: readFileSync(`${folder}/${name}`) };
  }

  return {
    xdotool,
    // By its class, since its title becomes the page's as soon as that has loaded.
    shrinkToPhone: async () =>
      xdotool('windowsize', await windowOnceOpen('MiniBrowser', '--class'), 390, 880),
    /** Has the chooser find this file and no other. */
    offerFile: (path) => copyFileSync(path, `${files}/photo.jpg`),
    chooseFile: () => chooseFirstRow('^Select Files?$', 80, 'alt+o'),
    /** The only printer is Print to File. */
    async printToFile() {
      await chooseFirstRow('^Print$', 86, 'alt+p');
      return (await pdfIn(files)).bytes;
    },
    downloadedPdf: () => pdfIn(home),
    /** WebKit keeps IndexedDB in its network process. Only this browser's own child is killed. */
    killStorageProcess() {
      const pid = run('pgrep', '--newest', '--parent', String(browser.pid), 'WebKitNetwork');
      process.kill(Number(pid), 'SIGKILL');
    },
    async close() {
      await end(browser, 'SIGKILL');
      await end(screen, 'SIGTERM');
      closeSync(log);
      rmSync(home, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
