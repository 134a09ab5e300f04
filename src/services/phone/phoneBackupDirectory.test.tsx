import { phoneBackupDirectory } from './phoneBackupDirectory';

// jest-expo provides an in-memory file system.
afterEach(async () => {
  for (const fileName of await phoneBackupDirectory.listFileNames()) {
    await phoneBackupDirectory.deleteFile(fileName);
  }
});

it('joins the parts of a file', async () => {
  await phoneBackupDirectory.writeFile('a.json', ['[1', ',2', ']']);

  expect(await phoneBackupDirectory.listFileNames()).toEqual(['a.json']);
  expect(await phoneBackupDirectory.readFile('a.json')).toBe('[1,2]');
});

it('neither lists nor reuses an interrupted file', async () => {
  function* failAfterFirstPart() {
    yield '[1';
    throw new Error('Interrupted');
  }
  await expect(phoneBackupDirectory.writeFile('a.json', failAfterFirstPart())).rejects.toThrow();

  await phoneBackupDirectory.writeFile('b.json', ['[]']);

  expect(await phoneBackupDirectory.listFileNames()).toEqual(['b.json']);
  expect(await phoneBackupDirectory.readFile('b.json')).toBe('[]');
});
