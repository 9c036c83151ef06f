import { useDispatch } from 'react-redux';
import { getUserMessage } from '../domain/errors';
import { bannerShown } from '../store/slices/bannerSlice';
import { useAsyncTask } from './useAsyncTask';

/**
 * Like `useAsyncTask`, for a write outside a form: a failure is shown in the
 * banner, together with `bannerFields`.
 */
export function useReportedTask(task, bannerFields) {
  const dispatch = useDispatch();
  return useAsyncTask(async argument => {
    try {
      return await task(argument);
    } catch (error) {
      dispatch(
        bannerShown({
          tone: 'error',
          title: "Couldn't save",
          message: getUserMessage(
            error,
            'Nothing was changed. Please try again.',
          ),
          ...bannerFields,
        }),
      );
      throw error;
    }
  });
}
