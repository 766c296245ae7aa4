import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { getCountryName, searchCountries } from '@/domain/party';

const MAX_RESULT_COUNT = 30;

function CountrySheet({ onSelect, onClose }: { onSelect: (code: string) => void; onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const codes = searchCountries(searchText);
  return (
    <Sheet title="Nationality" onClose={onClose}>
      <TextField
        label="Search countries"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        autoFocus
      />
      <Column gap="none" style={styles.results}>
        {codes.slice(0, MAX_RESULT_COUNT).map((code) => (
          <Touchable key={code} label={getCountryName(code)} onPress={() => onSelect(code)}>
            <AppText>{getCountryName(code)}</AppText>
          </Touchable>
        ))}
        {codes.length === 0 && (
          <AppText variant="caption">No country matches. Try its name in English.</AppText>
        )}
        {codes.length > MAX_RESULT_COUNT && (
          <AppText variant="caption">Type to find other countries.</AppText>
        )}
      </Column>
    </Sheet>
  );
}

export function NationalityField({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  function selectCountry(code: string): void {
    onChange(code);
    setIsOpen(false);
  }
  return (
    <Column gap="xs">
      <AppText variant="label" aria-hidden>
        Nationality
      </AppText>
      <Touchable
        label={`Nationality, ${getCountryName(value)}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <Row isSpread>
          <AppText>{getCountryName(value)}</AppText>
          <Icon name="chevron-down" color={COLORS.textSecondary} />
        </Row>
      </Touchable>
      {isOpen && <CountrySheet onSelect={selectCountry} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: COLORS.controlBorder,
    backgroundColor: COLORS.surface,
  },
  results: { minHeight: 220 },
});
