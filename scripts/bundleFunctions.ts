import { build } from 'esbuild';

export async function bundleFunctions(entryFile: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  });
}
