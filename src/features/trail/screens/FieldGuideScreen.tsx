import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Icon } from '@/components/Icon';
import { Card, Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { RADII, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { FIELD_GUIDE, type GuideTopic } from '@/domain/trail';
import { AnimalDrawing, hasDrawing } from '../components/AnimalDrawing';

const TOPICS = Object.keys(FIELD_GUIDE) as GuideTopic[];

export function FieldGuideScreen() {
  return (
    <Screen title="Field guide">
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <View style={styles.picture}>
            {hasDrawing(topic) ? (
              <AnimalDrawing topic={topic} width={210} />
            ) : (
              <Icon name={topic === 'mist' ? 'weather-fog' : 'weather-lightning'} size={72} />
            )}
          </View>
          <Column gap="none">
            <AppText variant="subheading" role="heading">
              {FIELD_GUIDE[topic].name}
            </AppText>
            <AppText variant="caption">{FIELD_GUIDE[topic].description}</AppText>
          </Column>
          <BulletList items={FIELD_GUIDE[topic].steps} />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: PALETTE.green200,
  },
});
