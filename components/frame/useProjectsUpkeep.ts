import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { processingInterrupted } from '../../store/projects';

export function useProjectsUpkeep(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(processingInterrupted()), [dispatch]);
}
