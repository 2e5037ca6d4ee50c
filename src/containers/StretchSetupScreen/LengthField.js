import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { LengthSlider } from './LengthSlider';
import { OptionGroup, OptionTile } from './OptionGroup';

const PRESET_LENGTHS_DAYS = [7, 14, 30];
// Four tiles fit one row at 320 points, and wrap at large text.
const MIN_TILE_WIDTH = 64;

export function LengthField({ lengthDays, onChange }) {
  const { t } = useTranslation('stretchSetup');
  const [isCustom, setIsCustom] = useState(false);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  function selectPreset(presetDays) {
    setIsCustom(false);
    onChange(presetDays);
  }

  return (
    <>
      <OptionGroup title={t('lengthHeading')}>
        {PRESET_LENGTHS_DAYS.map((presetDays) => (
          <OptionTile
            key={presetDays}
            figure={presetDays}
            label={t('dayUnit')}
            accessibleName={t('length', { lengthDays: presetDays })}
            isSelected={!isCustom && presetDays === lengthDays}
            onSelect={() => selectPreset(presetDays)}
            style={{ flexBasis }}
          />
        ))}
        <OptionTile
          icon={SlidersHorizontal}
          label={t('customLength')}
          isSelected={isCustom}
          onSelect={() => setIsCustom(true)}
          style={{ flexBasis }}
        />
      </OptionGroup>
      {isCustom && <LengthSlider lengthDays={lengthDays} onChange={onChange} />}
    </>
  );
}
