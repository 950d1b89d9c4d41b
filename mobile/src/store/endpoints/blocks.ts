import { baseApi, createQueryFn } from './baseApi';

export interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

export const { useSetBlockMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setBlock: build.mutation<void, BlockChange>({
      queryFn: createQueryFn(({ backend, getUserId }, { userId, isBlocked }) => {
        const block = { blockerId: getUserId(), blockedId: userId };
        return isBlocked ? backend.blocks.createBlock(block) : backend.blocks.removeBlock(block);
      }),
    }),
  }),
});
