import {
  createFolder,
  listFolders,
  removeFolder,
  renameFolder,
  restoreFolder,
} from '../../src/services/folder.service';
import { removeSavedMeal, restoreSavedMeal } from '../../src/services/savedMeal.service';
import { createTestContext } from '../support/diary.support';
import { commitSavedMeal, readSavedMeal } from './savedMeal.support';

let context;
let folder;
let member;

beforeEach(async () => {
  context = createTestContext();
  folder = await createFolder(context, { name: 'Soups' });
  member = await commitSavedMeal(context, { folderId: folder.id });
});

const listFolderNames = async () => (await listFolders(context)).map(({ name }) => name);

test('folders are listed alphabetically, accented names included', async () => {
  await createFolder(context, { name: 'Été' });

  expect(await listFolderNames()).toEqual(['Été', 'Soups']);
});

test('creating a folder with an existing name reuses that folder', async () => {
  expect(await createFolder(context, { name: ' soups ' })).toEqual(folder);
  expect(await listFolderNames()).toEqual(['Soups']);
});

test('a blank folder name is refused', async () => {
  await expect(createFolder(context, { name: ' ' })).rejects.toThrow('nameRequired');
});

test('a renamed folder keeps its saved meals', async () => {
  await renameFolder(context, { id: folder.id, name: "Mum's soups" });

  expect(await listFolderNames()).toEqual(["Mum's soups"]);
  expect(await readSavedMeal(context, member)).toMatchObject({ folderId: folder.id });
});

test('deleting a folder keeps its saved meals, in no folder', async () => {
  await removeFolder(context, folder);

  expect(await listFolders(context)).toEqual([]);
  expect(await readSavedMeal(context, member)).toEqual({ ...member, folderId: null });
});

test('undoing a folder delete restores exactly its members', async () => {
  const nonMember = await commitSavedMeal(context);

  await restoreFolder(context, await removeFolder(context, folder));

  expect(await listFolders(context)).toEqual([folder]);
  expect(await readSavedMeal(context, member)).toMatchObject({ folderId: folder.id });
  expect(await readSavedMeal(context, nonMember)).toMatchObject({ folderId: null });
});

test('undoing a folder delete keeps a later move to another folder', async () => {
  const removedFolder = await removeFolder(context, folder);
  const otherFolder = await createFolder(context, { name: 'Stews', savedMealId: member.id });

  await restoreFolder(context, removedFolder);

  expect(await readSavedMeal(context, member)).toMatchObject({ folderId: otherFolder.id });
});

test('undoing the delete of a saved meal works after its folder was deleted', async () => {
  const removedMeal = await removeSavedMeal(context, member.id);
  await removeFolder(context, folder);

  await restoreSavedMeal(context, removedMeal);

  expect(await readSavedMeal(context, member)).toEqual({ ...member, folderId: null });
});

test('a draft can be saved after its folder was deleted', async () => {
  await removeFolder(context, folder);

  const savedMeal = await commitSavedMeal(context, { ...member, name: 'Edited' });

  expect(savedMeal).toMatchObject({ name: 'Edited', folderId: null });
});
