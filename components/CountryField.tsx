import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { findCountry, searchCountries } from '../model/countries';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { PickerField } from './PickerField';
import { Tappable } from './Tappable';
import { TextField } from './TextField';

const AT_A_TIME = 20;

function CountrySheet({ onChoose, onClose }: { onChoose(region: string): void; onClose(): void }): ReactNode {
  const [query, setQuery] = useState('');
  const [room, setRoom] = useState(AT_A_TIME);
  const matches = searchCountries(query);
  return (
    <Overlay title="Choose a country" placement="tallSheet" onClose={onClose}>
      <TextField label="Search" hint="Type a name or a code" value={query} onChange={setQuery} autoCorrect={false} />
      <Button label="Cancel" look="plain" onPress={onClose} />
      {matches.length === 0 && <AppText role="alert">No country matches that. Check the spelling.</AppText>}
      <View>
        {matches.slice(0, room).map(({ region, name, callingCode }) => (
          <Tappable
            key={region}
            label={`${name} ${callingCode}`}
            onPress={() => onChoose(region)}
            className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 border-b border-rule py-3"
          >
            <AppText>{name}</AppText>
            <AppText tone="muted">{callingCode}</AppText>
          </Tappable>
        ))}
      </View>
      {matches.length > room && <Button label="Show all countries" look="tinted" onPress={() => setRoom(matches.length)} />}
    </Overlay>
  );
}

export function CountryField({ region, onChange }: { region: string | null; onChange(region: string): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const country = findCountry(region);

  function choose(chosen: string): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerField
        label="Country"
        hint="Used when the number has no +"
        shown={country ? `${country.name} (${country.callingCode})` : 'Not chosen'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountrySheet onChoose={choose} onClose={() => setIsOpen(false)} />}
    </>
  );
}
