import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';

export function FieldGuideLink() {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="book-open-page-variant-outline"
        title="Field guide"
        description="Animals, lightning and mist. Works offline."
        onPress={() => navigation.navigate('FieldGuide')}
      />
    </Card>
  );
}
