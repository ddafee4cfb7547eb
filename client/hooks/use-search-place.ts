import type { City } from '@aprumo/domain/api/shops';
import { kmBetween, type Point } from '@aprumo/domain/geo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocationFailure } from '../services/location';
import { useService } from '../services/services';
import { onSessionEnd } from '../services/session';

const useRemembered = create<{ city: City | null }>()(
  persist((): { city: City | null } => ({ city: null }), {
    name: 'aprumo.city',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
onSessionEnd(() => useRemembered.setState({ city: null }));

/** Two fixes never agree exactly, and a few steps are not worth a new list. */
const isSameSpot = (a: Point, b: Point): boolean => kmBetween(a, b) < 0.1;

/** Where to look for shops. At most one of `here` and `city` is set. */
export interface SearchPlace {
  here?: Point;
  city?: City;
  locating: boolean;
  failure?: LocationFailure;
  /** There is no place yet, or the person asked to change it. */
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  locate: () => void;
  chooseCity: (city: City) => void;
}

/** The phone's position if it can be had without asking, else the last city. */
export function useSearchPlace(): SearchPlace {
  const location = useService('location');
  const remembered = useRemembered(({ city }) => city);
  const [here, setHere] = useState<Point>();
  const [choosing, setChoosing] = useState(false);
  const [cityChosen, setCityChosen] = useState(false);

  const attempt = useMutation({
    mutationFn: async ({ ask }: { ask: boolean }) =>
      ask || (await location.isAllowed()) ? location.locate() : null,
  });
  const { mutate } = attempt;
  const find = useCallback(
    (ask: boolean) =>
      mutate(
        { ask },
        {
          // Not called after a reset, so a late fix never overrides a chosen city.
          onSuccess(located) {
            if (!located?.point) return;
            const { point } = located;
            setHere((last) => (last && isSameSpot(last, point) ? last : point));
            setChoosing(false);
          },
        },
      ),
    [mutate],
  );
  useEffect(() => find(false), [find]);
  // The app may be brought back across town.
  useEffect(
    () => here && focusManager.subscribe((focused) => focused && find(false)),
    [find, here],
  );

  // The last city waits for the first attempt, or its shops would flash by.
  const starting = attempt.isIdle
    ? !cityChosen
    : attempt.isPending && !attempt.variables.ask;
  const city = here || starting ? undefined : (remembered ?? undefined);

  return {
    here,
    city,
    locating: starting || attempt.isPending,
    failure: attempt.isError ? 'off' : attempt.data?.failure,
    choosing: choosing || !(here || city || starting),
    setChoosing,
    locate: () => find(true),
    chooseCity(chosen) {
      attempt.reset();
      useRemembered.setState({ city: chosen });
      setCityChosen(true);
      setHere(undefined);
      setChoosing(false);
    },
  };
}
