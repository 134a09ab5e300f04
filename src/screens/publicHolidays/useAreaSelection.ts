import { useMemo } from 'react';
import type { Area, AreaPath } from '../../domain/absences/publicHolidays';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';

const LEVEL_NAMES = ['country', 'region', 'district'] as const;

export interface AreaLevel {
  /** The level's index in the `AreaPath`. */
  index: number;
  title: string;
  areas: readonly Area[];
  selectedArea: Area | undefined;
}

/** The area is a setting that defaults to the device's country. `levels` omits a level without areas. */
export function useAreaSelection(listAreas: (path: AreaPath, language: string) => Area[]) {
  const store = useAppStore();
  const { t, language, regionCode } = useLocale();
  const countries = useMemo(() => listAreas([], language), [listAreas, language]);
  const savedPath = useStoreState((state) => selectSettings(state).holidayAreaPath);
  const path = useMemo(
    () =>
      savedPath.length > 0
        ? savedPath
        : countries.filter(({ code }) => code === regionCode).map(({ code }) => code),
    [savedPath, countries, regionCode],
  );

  const levels = LEVEL_NAMES.slice(0, path.length + 1)
    .map((levelName, index): AreaLevel => {
      const areas = index === 0 ? countries : listAreas(path.slice(0, index), language);
      const selectedArea = areas.find(({ code }) => code === path[index]);
      return { index, title: t(`holidays.public.${levelName}`), areas, selectedArea };
    })
    .filter(({ areas }) => areas.length > 0);

  /** Clears the levels below `index`. An empty `code` clears that level too. */
  function selectArea(index: number, code: string): void {
    void saveSettings(store, { holidayAreaPath: [...path.slice(0, index), code].filter(Boolean) });
  }

  return { path, levels, selectArea };
}
