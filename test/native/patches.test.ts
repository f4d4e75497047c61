import { filesIn, read } from './sources';

const { dependencies } = JSON.parse(read('package.json'));
const { packages } = JSON.parse(read('package-lock.json'));

describe.each(filesIn('patches', '.patch'))('%s', (path) => {
  test('is for the exact version that is pinned and installed', () => {
    const [, name, version] = /patches\/(.+)\+(.+)\.patch/.exec(path)!;
    // Expo's own parts must not be listed as dependencies, so only the lock file pins them.
    expect(dependencies[name!] ?? packages[`node_modules/${name}`].version).toBe(version);
    expect(JSON.parse(read(`node_modules/${name}/package.json`)).version).toBe(version);
  });

  test('is applied', () => {
    const files = read(path)
      .split(/^diff --git .*$/m)
      .slice(1);
    expect(files).not.toHaveLength(0);
    for (const file of files) {
      const [header, ...hunks] = file.split(/^@@.*\n/m);
      const installed = read(/^\+\+\+ b\/(.+)$/m.exec(header!)![1]!).replaceAll('\r', '');
      for (const hunk of hunks) {
        expect(installed).toContain(hunk.replace(/^-.*\n/gm, '').replace(/^./gm, ''));
      }
    }
  });
});
