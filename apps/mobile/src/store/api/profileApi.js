import { onlineDataDeleted } from '../identitySlice';
import { publicSlugChanged } from '../progress/progressSlice';
import { baseApi, createQuery, dispatchOnSuccess } from './baseApi';

export const {
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  usePublishCertificateMutation,
  useUnpublishCertificateMutation,
  useCreateReportMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getProfile: builder.query({
      query: createQuery('getProfile', null),
      providesTags: ['Profile'],
    }),
    updateProfile: builder.mutation({
      query: createQuery('updateProfile'),
      invalidatesTags: ['Profile', 'Groups', 'Duels'],
    }),
    publishCertificate: builder.mutation({
      query: createQuery('publishCertificate'),
      onQueryStarted: dispatchOnSuccess(({ publicSlug }, { examId }) =>
        publicSlugChanged({ examId, publicSlug }),
      ),
    }),
    unpublishCertificate: builder.mutation({
      query: createQuery('unpublishCertificate', null),
      onQueryStarted: dispatchOnSuccess((data, { examId }) =>
        publicSlugChanged({ examId, publicSlug: null }),
      ),
    }),
    createReport: builder.mutation({ query: createQuery('createReport') }),
  }),
});

/** Discards the identity on this device, so that the next online action creates a new profile. */
export const resetIdentity =
  () =>
  async (dispatch, getState, { session }) => {
    await session.clearIdentity();
    dispatch(baseApi.util.resetApiState());
  };

/** Deletes the user's data on the server, then the token, upload queue and slugs on this device. */
export const deleteOnlineData =
  () =>
  async (dispatch, getState, { session }) => {
    try {
      await session.request('deleteProfile');
    } catch (error) {
      // INVALID_TOKEN means that an earlier request, whose response was lost, deleted the profile.
      if (error.code !== 'INVALID_TOKEN') throw error;
    }
    dispatch(onlineDataDeleted());
    await dispatch(resetIdentity());
  };
