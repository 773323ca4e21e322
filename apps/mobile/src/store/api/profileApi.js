import { onlineDataDeleted } from '../identitySlice';
import { publicSlugChanged } from '../progress/progressSlice';
import { settingsChanged } from '../settingsSlice';
import { baseApi, createQuery, dispatchOnSuccess } from './baseApi';

// The saved copy lets Profile and certificates show the name offline.
const saveDisplayName = dispatchOnSuccess((profile) =>
  settingsChanged({ displayName: profile?.displayName ?? null }),
);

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
      onQueryStarted: saveDisplayName,
      providesTags: ['Profile'],
    }),
    updateProfile: builder.mutation({
      query: createQuery('updateProfile'),
      onQueryStarted: saveDisplayName,
      invalidatesTags: ['Profile', 'Groups', 'Duels'],
    }),
    publishCertificate: builder.mutation({
      query: createQuery('publishCertificate'),
      onQueryStarted: dispatchOnSuccess(({ publicSlug }, { examId }) =>
        publicSlugChanged({ examId, publicSlug }),
      ),
    }),
    unpublishCertificate: builder.mutation({
      query: createQuery('unpublishCertificate'),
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
      if (await session.hasIdentity()) await session.request('deleteProfile');
    } catch (error) {
      // INVALID_TOKEN means that an earlier request, whose response was lost, deleted the profile.
      if (error.code !== 'INVALID_TOKEN') throw error;
    }
    dispatch(onlineDataDeleted());
    await dispatch(resetIdentity());
  };
