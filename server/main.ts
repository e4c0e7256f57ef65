import {createServer} from './app';
import {loadConfig} from './config';
import {createAppStoreVerifier} from './receipts/appStoreVerifier';
import {createGooglePlayVerifier} from './receipts/googlePlayVerifier';
import {combineVerifiers} from './receipts/receiptVerifier';
import {createModelWriter} from './summary/modelWriter';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const server = await createServer({
    receiptVerifier: combineVerifiers({
      appStore: createAppStoreVerifier({
        rootCertificate: config.APPLE_ROOT_CERTIFICATE_FILE,
        appAppleId: config.APPLE_APP_ID,
        allowTestPurchases: config.ALLOW_TEST_PURCHASES,
      }),
      googlePlay: createGooglePlayVerifier({
        serviceAccount: config.GOOGLE_SERVICE_ACCOUNT_FILE,
        allowTestPurchases: config.ALLOW_TEST_PURCHASES,
        fetchImplementation: fetch,
      }),
    }),
    summaryWriter: createModelWriter({
      baseUrl: config.LLM_BASE_URL,
      model: config.LLM_MODEL,
      apiKey: config.LLM_API_KEY,
    }),
    limits: {
      requestsPerMinute: config.RATE_LIMIT_PER_MINUTE,
      maxConcurrentRequests: config.MAX_CONCURRENT_REQUESTS,
    },
    trustedProxies: config.TRUSTED_PROXIES,
  });
  process.once('SIGTERM', () => server.close());
  await server.listen({host: config.HOST, port: config.PORT});
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
