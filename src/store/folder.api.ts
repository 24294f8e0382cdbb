import {
  createFolder,
  listFolders,
  removeFolder,
  renameFolder,
  restoreFolder,
} from '../services/folder.service';
import type { Folder } from '../types/savedMeal.type';
import { baseApi, callService } from './base.api';

const folderApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFolders: build.query<Folder[], void>({
      queryFn: callService(listFolders),
      providesTags: ['Folders'],
    }),
    createFolder: build.mutation({
      queryFn: callService(createFolder),
      invalidatesTags: ['Folders', 'SavedMeals'],
    }),
    renameFolder: build.mutation({
      queryFn: callService(renameFolder),
      invalidatesTags: ['Folders'],
    }),
    removeFolder: build.mutation({
      queryFn: callService(removeFolder),
      invalidatesTags: ['Folders', 'SavedMeals'],
    }),
    restoreFolder: build.mutation({
      queryFn: callService(restoreFolder),
      invalidatesTags: ['Folders', 'SavedMeals'],
    }),
  }),
});

export const {
  useListFoldersQuery,
  useCreateFolderMutation,
  useRenameFolderMutation,
  useRemoveFolderMutation,
  useRestoreFolderMutation,
} = folderApi;
