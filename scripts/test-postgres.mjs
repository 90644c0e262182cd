// Runs the server's tests on a throwaway PostgreSQL cluster.
import { tsImport } from 'tsx/esm/api';
import { runJest } from './lib/jest.mjs';

const { startCluster } = await tsImport(
  '../server/src/testing/cluster.ts',
  import.meta.url,
);

// Ctrl-C stops Jest, and this script lives on to remove the cluster.
process.on('SIGINT', () => {});

const cluster = await startCluster();
try {
  const only = process.argv.slice(2);
  const passed = await runJest(
    [{ args: only.length > 0 ? only : ['server/src'], esm: true }],
    {
      TEST_DATABASE_URL: cluster.url,
    },
  );
  process.exitCode = passed ? 0 : 1;
} finally {
  await cluster.remove();
}
