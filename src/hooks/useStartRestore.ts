import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '../services/file.service';
import { usePickFile } from './usePickFile';

/** A picked file is not serialisable, so the query cache carries it instead of a route parameter. */
const PICKED_FILE_KEY = ['pickedBackupFile'];

/** Returns a function that asks for a file, then opens it in the RestoreBackup screen. */
export function useStartRestore(): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return usePickFile(file => {
    queryClient.setQueryData(PICKED_FILE_KEY, file);
    navigation.navigate('RestoreBackup');
  });
}

/** Returns the file that `useStartRestore` picked before the calling screen mounted. */
export function useInitialBackupFile(): PickedFile {
  const queryClient = useQueryClient();
  const [file] = useState(() =>
    queryClient.getQueryData<PickedFile>(PICKED_FILE_KEY),
  );
  if (!file) {
    throw new Error('RestoreBackup must be opened through useStartRestore');
  }
  return file;
}
