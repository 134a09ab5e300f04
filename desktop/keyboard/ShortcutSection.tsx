import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '../../src/components/categories/useCategoryLookup';
import { AppText } from '../../src/components/ui/AppText';
import { Columns } from '../../src/components/ui/Columns';
import { Row, type RowProps } from '../../src/components/ui/Row';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Section } from '../../src/components/ui/Section';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { useStoreState, useAppStore } from '../../src/hooks/useStoreState';
import { useLocale } from '../../src/locales/LocaleProvider';
import { savePreferences } from '../../src/store/actions/settingsActions';
import { selectQuickStartCategories } from '../../src/store/selectors';
import { useTheme } from '../../src/theme/ThemeProvider';
import { spacing } from '../../src/theme/tokens';
import { CATEGORY_SHORTCUT_COUNT, COMMAND_KEYS } from './shortcuts';

interface ShortcutRowProps extends Pick<RowProps, 'title' | 'icon' | 'iconColor'> {
  keys: string[];
}

function ShortcutRow({ keys, ...rowProps }: ShortcutRowProps) {
  const { colors } = useTheme();
  const keyStyle = [styles.key, { backgroundColor: colors.fill, borderColor: colors.separator }];
  return (
    <Row {...rowProps}>
      <View style={styles.keys}>
        {keys.map((key) => (
          <AppText key={key} variant="footnoteStrong" isCentered style={keyStyle}>
            {key}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

function CategoryShortcuts() {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  const categories = useStoreState(selectQuickStartCategories).slice(0, CATEGORY_SHORTCUT_COUNT);
  return (
    <Section
      title={t('desktopApp.shortcuts.timerTitle')}
      footer={t('desktopApp.shortcuts.timerFooter')}
    >
      <RowGroup>
        {categories.map(({ id }, index) => {
          const { name, icon, color } = getCategory(id);
          return (
            <ShortcutRow
              key={id}
              title={name}
              icon={icon}
              iconColor={color}
              keys={[String(index + 1)]}
            />
          );
        })}
        <ShortcutRow
          title={t('desktopApp.shortcuts.stop')}
          icon="stop"
          keys={[COMMAND_KEYS.stop]}
        />
      </RowGroup>
    </Section>
  );
}

function CommandShortcuts() {
  const store = useAppStore();
  const { t } = useLocale();
  const isDisabled = useStoreState((state) => state.preferences.areShortcutsDisabled);
  const modifierKey = navigator.userAgent.includes('Mac')
    ? '⌘'
    : t('desktopApp.shortcuts.controlKey');
  return (
    <Section title={t('desktopApp.shortcuts.commandTitle')}>
      <RowGroup>
        <ShortcutRow title={t('common.addTime')} icon="add" keys={[COMMAND_KEYS.addTime]} />
        <ShortcutRow
          title={t('desktopApp.floatingWindow.title')}
          icon="floatingWindow"
          keys={[COMMAND_KEYS.floatingWindow]}
        />
        <ShortcutRow
          title={t('desktopApp.shortcuts.help')}
          icon="info"
          keys={[COMMAND_KEYS.help]}
        />
        <ShortcutRow
          title={t('desktopApp.shortcuts.saveDialog')}
          icon="check"
          keys={[modifierKey, 'Enter']}
        />
        <ShortcutRow title={t('common.undo')} icon="refresh" keys={[modifierKey, 'Z']} />
        <ShortcutRow title={t('desktopApp.shortcuts.closeDialog')} icon="close" keys={['Esc']} />
      </RowGroup>
      <RowGroup>
        {/* WCAG 2.1.4: speech input can trigger a single-key shortcut by accident. */}
        <SwitchRow
          title={t('desktopApp.shortcuts.singleKeys')}
          subtitle={t('desktopApp.shortcuts.singleKeysHint')}
          icon="keyboard"
          value={!isDisabled}
          onChange={(isEnabled) =>
            void savePreferences(store, { areShortcutsDisabled: !isEnabled })
          }
        />
      </RowGroup>
    </Section>
  );
}

/** Precedes the phone's surfaces on the Quick access screen. */
export function ShortcutSection() {
  const { t } = useLocale();
  return (
    <>
      <Columns leading={<CategoryShortcuts />} trailing={<CommandShortcuts />} />
      <AppText role="heading" variant="subtitle" style={styles.phoneHeading}>
        {t('desktopApp.shortcuts.onPhone')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: spacing.xs },
  key: {
    minWidth: 30,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: spacing.sm,
  },
  phoneHeading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xl },
});
