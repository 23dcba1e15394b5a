import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: {
    main: 'src/main.ts',
    importLocalities: 'src/places/importLocalitiesCommand.ts',
    inspectDocument: 'src/uploads/inspectDocumentCommand.ts',
  },
  outdir: 'dist',
  tsconfig: 'tsconfig.json',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The contract workspace is TypeScript source, so it is compiled into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@bluewren/contract'),
});
