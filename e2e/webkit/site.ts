// Serves the web build with a script added, through which a test can look at the page.
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import sirv from 'sirv';
import { phonesPage } from '../support/phones-page';
import { answerQuestions, watchInput } from './in-page';

const watched = (html) =>
  html.replace('</head>', `<script>(${watchInput})(); (${answerQuestions})()</script></head>`);

export async function serveApp() {
  const files = sirv('dist', { dev: true });
  const page = watched(readFileSync('dist/index.html', 'utf8'));
  const faults: string[] = [];
  let question = { id: 0, source: '' };
  let answer: any = {};

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    if (['/', '/index.html'].includes(pathname))
      return response.setHeader('Content-Type', 'text/html').end(page);
    if (pathname === '/phones-page')
      return response.setHeader('Content-Type', 'text/html').end(watched(phonesPage()));
    if (pathname !== '/question') return files(request, response);
    answer = await json(request).catch(() => ({}));
    faults.push(...(answer.faults ?? []));
    response.end(JSON.stringify(question));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    /** Uncaught errors. */
    faults,
    /** What a function gives in the page. It is run again and again, and never with the rights of a tap. */
    async ask(look: (argument: any) => unknown, argument?: unknown): Promise<any> {
      const id = question.id + 1;
      question = { id, source: `(${look})(${JSON.stringify(argument)})` };
      await expect.poll(() => answer.id, { message: 'The page answers', intervals: [10] }).toBe(id);
      question = { id, source: '' };
      return answer.value;
    },
    stop: () => (server.closeAllConnections(), server.close()),
  };
}
