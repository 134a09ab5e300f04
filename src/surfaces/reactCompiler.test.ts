import { transformFileSync } from '@babel/core';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const layoutFiles = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((name) =>
  /(Widget|Activity|Parts)\.tsx$/.test(name),
);

function hasCompilerHook(filePath: string): boolean {
  const caller = { name: 'metro', platform: 'android', supportsReactCompiler: true };
  const code = transformFileSync(filePath, { presets: ['babel-preset-expo'], caller })?.code;
  return /compiler-runtime/.test(code ?? '');
}

it('detects the hook that the React Compiler adds to an ordinary component', () => {
  expect(hasCompilerHook(path.join(__dirname, '../components/ui/Hero.tsx'))).toBe(true);
});

// A widget is rendered outside React, where a hook throws.
it.each(layoutFiles)('leaves %s without that hook', (name) => {
  expect(hasCompilerHook(path.join(__dirname, name))).toBe(false);
});
