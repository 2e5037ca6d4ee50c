import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthSlider } from './LengthSlider';
import { OptionGroup, OptionTile } from './OptionGroup';

const PRESET_LENGTHS_DAYS = [7, 14, 30];

export function LengthField({ lengthDays, onChange }) {
  const { t } = useTranslation('stretchSetup');
  const [isCustom, setIsCustom] = useState(false);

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
          />
        ))}
        <OptionTile
          icon={SlidersHorizontal}
          label={t('customLength')}
          isSelected={isCustom}
          onSelect={() => setIsCustom(true)}
        />
      </OptionGroup>
      {isCustom && <LengthSlider lengthDays={lengthDays} onChange={onChange} />}
    </>
  );
}
