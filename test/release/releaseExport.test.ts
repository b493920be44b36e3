import { exec } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend');
const EXPORT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');
const MAX_BYTECODE_BYTES = 7_000_000;

/** The exported bundles are inspected and never run. */
const BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_INSTALL_URL: 'https://example.com/dry-run',
};

function exportRelease(settings: Record<string, string>) {
  return promisify(exec)('npx expo export --source-maps', {
    cwd: FRONTEND_DIRECTORY,
    env: {
      ...process.env,
      ...settings,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
    },
  });
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

it.each(Object.keys(BUILD_SETTINGS))('refuses to export without %s', async variableName => {
  await expect(exportRelease({ ...BUILD_SETTINGS, [variableName]: '' })).rejects.toThrow(
    `${variableName} must be set`
  );
});

describe('exported bundles', () => {
  beforeAll(async () => {
    await exportRelease(BUILD_SETTINGS);
  });

  describe.each(['ios', 'android'])('%s', platform => {
    function getBundlePath() {
      const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
      return path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
    }

    /** Returns the path of every module and asset, relative to the workspace root. */
    function readSourcePaths(): string[] {
      return readJson(`${getBundlePath()}.map`).sources;
    }

    it('holds the release entry', () => {
      expect(readSourcePaths()).toContain('/frontend/index.tsx');
    });

    it('holds no dev or test code', () => {
      const ownPaths = readSourcePaths().filter(source => !source.includes('/node_modules/'));

      expect(ownPaths.filter(source => /^\/dev\/|\/test\/|\.test\./.test(source))).toEqual([]);
    });

    it('has at most 7 MB of bytecode', () => {
      expect(statSync(getBundlePath()).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    });

    it('holds only the fonts in use', () => {
      const fontPaths = readSourcePaths().filter(source => /\.[ot]tf$/.test(source));

      expect(fontPaths.map(fontPath => path.basename(fontPath)).sort()).toEqual([
        'Feather.ttf',
        'OpenSauceOne-Bold.ttf',
        'OpenSauceOne-Medium.ttf',
        'OpenSauceOne-Regular.ttf',
        'OpenSauceOne-SemiBold.ttf',
        'SourceCodePro_400Regular.ttf',
        'SourceCodePro_700Bold.ttf',
      ]);
    });
  });
});
