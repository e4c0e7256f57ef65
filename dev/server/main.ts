import {createServer} from '../../server/app';
import {DEFAULT_PORT} from '../../server/config';
import {cannedWriter} from './cannedWriter';
import {devReceiptVerifier} from './devReceiptVerifier';

async function startDevServer(): Promise<void> {
  const server = await createServer({
    receiptVerifier: devReceiptVerifier,
    summaryWriter: cannedWriter,
  });
  const port = Number(process.env.PORT || DEFAULT_PORT);
  await server.listen({host: '127.0.0.1', port});
}

void startDevServer();
