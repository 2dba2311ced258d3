import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function Reworded({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  return <Fragment key={i18n.language}>{children}</Fragment>;
}

/**
 * A navigator's `screenLayout`, which starts its screens afresh when the language changes. React
 * Compiler would otherwise keep what helpers such as `wordDuration` said in the old one.
 */
export function rewordedLayout({ children }: PropsWithChildren): ReactElement {
  return <Reworded>{children}</Reworded>;
}
