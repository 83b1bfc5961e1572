import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '../contexts/DatabaseContext';
import { useServices } from '../contexts/ServicesContext';
import { deleteLog } from '../db/repositories/log.repository';

export function useDeleteAllData() {
  const database = useDatabase();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await deleteLog(database);
      await files.deleteCacheFiles();
    },
    // Invalidation would keep showing the old results until a refetch. A failure
    // needs the reset too, since it can follow the commit.
    onSettled: () => queryClient.resetQueries(),
  });
}
