import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_COLOR } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Row } from './Layout';
import { Text } from './Text';

export function Logo(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row style={styles.logo}>
      <View aria-hidden>
        <Svg
          width={32}
          height={32}
          viewBox="0 0 32 32"
          fill="none"
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M12 26v-6a4 4 0 0 1 8 0v6" stroke={BRAND_COLOR} />
          <Path d="M3 14 16 5l13 9M7 15v11M25 15v11M3 26h26" stroke={colors.text} />
        </Svg>
      </View>
      <Text variant="heading">{t('common.appName')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ logo: { alignSelf: 'center' } });
