import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchPrice } from '../../store/thunks/purchase';

/** Returns `{ text, error }`, both null while loading. It loads again when `attemptCount` changes. */
export function usePrice(attemptCount) {
  const dispatch = useDispatch();
  const [price, setPrice] = useState({ text: null, error: null });
  useEffect(() => {
    dispatch(fetchPrice()).then(
      text => setPrice({ text, error: null }),
      error => setPrice(previousPrice => ({ ...previousPrice, error })),
    );
  }, [attemptCount, dispatch]);
  return price;
}
