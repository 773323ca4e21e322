import { flushUploadQueue } from '../progress/uploadThunks';
import { baseApi } from './baseApi';

/** Uploads any queued attempt and reloads the groups and duels that are on screen. */
export const refreshOnlineData = () => (dispatch) => {
  dispatch(baseApi.util.invalidateTags(['Groups', 'Duels']));
  return Promise.all([
    dispatch(flushUploadQueue()),
    ...dispatch(baseApi.util.getRunningQueriesThunk()),
  ]);
};
