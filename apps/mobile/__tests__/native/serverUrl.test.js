import { transformFileSync } from '@babel/core';
import { resolvePath } from './projectFiles';

function compileForRelease(fileName, serverUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, REDSTAKE_SERVER_URL: serverUrl });
  const options = { cwd: resolvePath(), envName: 'production' };
  return transformFileSync(resolvePath('src/config', fileName), options).code;
}

describe('REDSTAKE_SERVER_URL', () => {
  it.each([
    ['https://redstake.example', 'https://redstake.example'],
    ['https://redstake.example/', 'https://redstake.example'],
    ['https://redstake.example:8443/api/', 'https://redstake.example:8443/api'],
  ])('inlines %s as %s', (serverUrl, expectedUrl) => {
    expect(compileForRelease('serverUrl.js', serverUrl)).toContain(`"${expectedUrl}"`);
  });

  it.each([
    undefined,
    '',
    'redstake.example',
    'http://redstake.example',
    'https://user:password@redstake.example',
    'https://redstake.example?key=value',
  ])('fails the build when it is %p', (serverUrl) => {
    expect(() => compileForRelease('serverUrl.js', serverUrl)).toThrow('must be an https:// URL');
  });

  it('is not required by a module that does not read it', () => {
    expect(() => compileForRelease('timeouts.js', undefined)).not.toThrow();
  });
});
