import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Glyph } from '@/components/ui/Icon';
import { useEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { GuestDetail } from './GuestDetail';

interface Props {
  entryId: string | undefined;
  /** Shown until a guest is chosen. */
  prompt: string;
  icon: Glyph;
}

/** The chosen guest, beside a list or calendar on a wide screen. */
export function GuestPane({ entryId, prompt, icon }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  return (
    <ScrollView
      role="region"
      aria-label={t('title')}
      style={styles.fill}
      contentContainerStyle={styles.cards}
    >
      {entryId ? (
        <ChosenGuest id={entryId} />
      ) : (
        <Card style={styles.fill}>
          <EmptyState icon={icon} tone="neutral" message={prompt} />
        </Card>
      )}
    </ScrollView>
  );
}

function ChosenGuest({ id }: { id: string }): ReactElement {
  return <GuestDetail guest={useEntry(id)} />;
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingRight: space.lg,
    paddingBottom: space.lg,
    paddingLeft: 2,
  },
}));
