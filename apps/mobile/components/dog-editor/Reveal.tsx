import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';

/** Scrolls the form to one of its views. */
export const ScrollToView = createContext<(view: View) => void>(() => undefined);

interface Props {
  handle: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** The form focuses its first invalid field. This gives a field with no text input a way to come into view. */
export function Reveal({ handle, children }: Props): ReactElement {
  const scrollTo = use(ScrollToView);
  const view = useRef<View>(null);
  useImperativeHandle(handle, () => ({ focus: () => view.current && scrollTo(view.current) }));
  return <View ref={view}>{children}</View>;
}
