import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '../store/app.store';
import type { AppDispatch, RootState } from '../store/root.reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
