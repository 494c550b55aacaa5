// The stand-ins' small HTTP server: the page of switches, the air for a phone
// in another process, and the campus for the preview's map.

import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { WebSocketServer } from 'ws';
import type { PhoneSwitches } from '../phone/switches';
import type { SimulatedModule } from '../vehicle/simulatedModule';
import type { Panel } from './panel';
import { serveAir } from './serveAir';

interface SwitchboardParts {
  panels: () => Panel[];
  modules: SimulatedModule[];
  switches: PhoneSwitches;
  campusFile: string;
}

interface Press {
  /** The button's place among all those on the page. */
  index: number;
  typed: string;
}

export async function startSwitchboard(
  { panels, modules, switches, campusFile }: SwitchboardParts,
  address: { host: string; port: number }
) {
  const app = express()
    .get('/', (_req, res) =>
      res.sendFile('page.html', { root: import.meta.dirname })
    )
    .get('/campus', async (_req, res) => {
      res.type('json').send(await readFile(campusFile));
    })
    .get('/panels', (_req, res) => res.json(panels()))
    .post('/press', express.json(), async (req, res) => {
      const buttons = panels()
        .flatMap(panel => panel.rows)
        .flatMap(row => row.buttons ?? []);
      try {
        const { index, typed } = req.body as Press;
        await buttons[index].press(typed);
        res.status(204).end();
      } catch (error) {
        res
          .status(422)
          .type('text')
          .send((error as Error).message);
      }
    });

  const http = createServer(app).listen(address);
  await once(http, 'listening');
  const air = new WebSocketServer({ server: http, path: '/air' });
  air.on('connection', socket => serveAir(socket, modules, switches));

  async function stop() {
    for (const socket of air.clients) socket.terminate();
    http.close().closeAllConnections();
    await once(http, 'close');
  }

  return { port: (http.address() as AddressInfo).port, stop };
}
