// Generates server/openapi.json from the routes, and the app's endpoints, types and limits from it.
// With --check it writes nothing, and fails if a committed file is stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const prettier = require('prettier');
const ts = require('typescript');

const OPENAPI_PATH = 'server/openapi.json';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate\`. Do not edit.\n`;
const isCheck = process.argv.includes('--check');

function writeOutput(path, content) {
  if (fs.existsSync(path) && fs.readFileSync(path, 'utf8') === content) {
    return;
  }
  if (isCheck) {
    console.error(`${path} is stale; run \`npm run generate\`.`);
    process.exitCode = 1;
  } else {
    fs.writeFileSync(path, content);
  }
}

async function writeSource(path, source) {
  const options = { ...(await prettier.resolveConfig(path)), filepath: path };
  writeOutput(path, await prettier.format(HEADER + source, options));
}

async function main() {
  const document = execFileSync(
    'poetry',
    ['-P', 'server', 'run', 'python', '-m', 'alongside.openapi'],
    { encoding: 'utf8' },
  );
  writeOutput(OPENAPI_PATH, document);

  const limits = Object.entries(JSON.parse(document)['x-limits']);
  await writeSource(
    'src/domain/limits.js',
    limits
      .map(([name, value]) => `export const ${name} = ${value};`)
      .join('\n'),
  );

  // The generator emits only TypeScript, which is split into JavaScript and declarations unchecked.
  const typedSource = await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    encodePathParams: true,
  });
  const options = {
    compilerOptions: {
      module: ts.ModuleKind.ESNext,
      target: ts.ScriptTarget.ESNext,
    },
  };
  await writeSource(
    'src/api/generated/endpoints.js',
    ts.transpileModule(typedSource, options).outputText,
  );

  const { statements } = ts.createSourceFile(
    'endpoints.ts',
    typedSource,
    ts.ScriptTarget.ESNext,
    true,
  );
  const typeAliases = statements.filter(ts.isTypeAliasDeclaration);
  await writeSource(
    'src/api/generated/types.d.ts',
    typeAliases.map((alias) => alias.getText()).join('\n'),
  );
}

main();
