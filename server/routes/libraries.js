import { negotiate } from '@fastify/accept-negotiator';
import { t } from '../../i18n.js';
import { Refusal } from '../errors.js';
import { isEntitled } from '../users.js';

const acceptsGzip = (request) =>
  negotiate(request.headers['accept-encoding'], ['gzip', 'identity']) === 'gzip';

export async function libraryRoutes(app, { sessions, catalog }) {
  app.get('/libraries', async () => [...catalog.read().values()].map(({ summary }) => summary));

  app.get('/libraries/:id/download', async (request, reply) => {
    const library = catalog.read().get(request.params.id);
    if (!library) throw new Refusal(404, t('There is no such library'));
    if (library.summary.premium && !isEntitled(await sessions.requireUser(request))) {
      throw new Refusal(403, t('This library needs a subscription'));
    }
    reply.type('application/json; charset=utf-8').header('Vary', 'Accept-Encoding');
    if (!acceptsGzip(request)) return library.body;
    reply.header('Content-Encoding', 'gzip');
    return library.gzipped;
  });
}
