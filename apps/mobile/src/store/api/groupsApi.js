import { reuploadCurrentWeek } from '../progress/uploadThunks';
import { baseApi, createQuery, dispatchOnSuccess } from './baseApi';

const providesTags = ['Groups'];
const invalidatesTags = ['Groups'];

export const {
  useListGroupsQuery,
  useGetGroupQuery,
  useGetLeaderboardQuery,
  useCreateGroupMutation,
  useJoinGroupMutation,
  useRenameGroupMutation,
  useRegenerateGroupCodeMutation,
  useRemoveMemberMutation,
  useLeaveGroupMutation,
  useDeleteGroupMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listGroups: builder.query({ query: createQuery('listGroups', { groups: [] }), providesTags }),
    getGroup: builder.query({ query: createQuery('getGroup'), providesTags }),
    getLeaderboard: builder.query({ query: createQuery('getLeaderboard'), providesTags }),
    createGroup: builder.mutation({
      query: createQuery('createGroup'),
      onQueryStarted: dispatchOnSuccess(reuploadCurrentWeek),
      invalidatesTags,
    }),
    joinGroup: builder.mutation({
      query: createQuery('joinGroup'),
      onQueryStarted: dispatchOnSuccess(reuploadCurrentWeek),
      invalidatesTags,
    }),
    renameGroup: builder.mutation({ query: createQuery('renameGroup'), invalidatesTags }),
    regenerateGroupCode: builder.mutation({
      query: createQuery('regenerateGroupCode'),
      invalidatesTags,
    }),
    removeMember: builder.mutation({ query: createQuery('removeMember'), invalidatesTags }),
    leaveGroup: builder.mutation({ query: createQuery('leaveGroup'), invalidatesTags }),
    deleteGroup: builder.mutation({ query: createQuery('deleteGroup'), invalidatesTags }),
  }),
});
