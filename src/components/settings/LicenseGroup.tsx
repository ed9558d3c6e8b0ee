import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { License } from '@/src/data/acknowledgements';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { SettingsGroup } from './SettingsGroup';

interface Props {
  license: License;
}

export function LicenseGroup({ license }: Props): ReactNode {
  const [showsText, setShowsText] = useState(false);
  return (
    <SettingsGroup title={license.name}>
      <Inset>
        {license.works.map(({ name, notice }) => (
          <View key={name} accessible>
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{notice}</Text>
          </View>
        ))}
        <Button
          label={showsText ? 'Hide the license' : 'Read the license'}
          onPress={() => setShowsText(!showsText)}
        />
        {showsText &&
          license.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
      </Inset>
    </SettingsGroup>
  );
}
