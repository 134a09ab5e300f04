import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Loads a module with `import()` after the first render. `importModule` must be a constant. */
export function useLazyModule<Module>(importModule: () => Promise<Module>) {
  const { logger } = useServices();
  const [module, setModule] = useState<Module | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    importModule().then(setModule, (error: unknown) => {
      logger.logError('Loading a module failed', error);
      setHasFailed(true);
    });
  }, [hasFailed, importModule, logger]);

  return { module, hasFailed, retry: () => setHasFailed(false) };
}
