// The editor's scrolling content, and its parts that can be brought into view.
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useEditor } from '../../hooks/editorContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { SectionName } from '../../stores/editorStore';
import { SPACING } from '../../theme/tokens';

const ScrollToSection = createContext<(section: View) => void>(() => undefined);

export interface SectionsProps {
  scroller: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Sections({ scroller, children }: SectionsProps): ReactElement {
  const animated = !useReducedMotion();
  const view = useEditor((state) => state.view);
  const top = useRef<View>(null);
  const shownView = useRef(view);

  useLayoutEffect(() => {
    if (shownView.current !== view) scroller.current?.scrollTo({ y: 0, animated: false });
    shownView.current = view;
  }, [view, scroller]);

  const scrollTo = useCallback(
    (section: View) => {
      if (top.current)
        section.measureLayout(top.current, (_, y) => scroller.current?.scrollTo({ y, animated }));
    },
    [scroller, animated]
  );

  return (
    <View ref={top} collapsable={false} style={styles.sections}>
      <ScrollToSection value={scrollTo}>{children}</ScrollToSection>
    </View>
  );
}

export interface SectionProps {
  name: SectionName;
  children: ReactNode;
}

export function Section({ name, children }: SectionProps): ReactElement {
  const scrollTo = useContext(ScrollToSection);
  const request = useEditor(({ revealed }) => revealed?.section === name && revealed);
  const box = useRef<View>(null);
  useEffect(() => {
    if (request && box.current) scrollTo(box.current);
  }, [request, scrollTo]);
  return (
    <View ref={box} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.s } });
