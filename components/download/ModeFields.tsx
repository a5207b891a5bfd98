import { useController, type Control } from 'react-hook-form';

import { CoordinatesField } from '@/components/caches/CoordinatesField';
import { SignInButton } from '@/components/session/SignInButton';
import { Card, ChipChoice, Column, FormField, Line, Text } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import {
  addressProblem,
  namePatternProblem,
  rangeProblem,
  wholeRangeProblem,
} from '@/contract/rules';
import { codeListProblem } from '@/lib/download/codeList';
import { readPattern, readRadiusKm, type DownloadForm } from '@/lib/download/downloadForm';
import { useSession } from '@/lib/session/useSession';
import { parseInteger } from '@/lib/text/typed';

import { CachePicker } from './CachePicker';

interface Props {
  control: Control<DownloadForm>;
}

function CodeFields({ control }: Props) {
  return (
    <FormField
      control={control}
      name="codes"
      label="Cache codes"
      placeholder="OP1A2B, OP3C4D"
      help="Type or paste codes or portal links, with commas, spaces or new lines between them."
      literal
      multiline
      autoCapitalize="characters"
      problem={codeListProblem}
    />
  );
}

function NameFields({ control }: Props) {
  return (
    <FormField
      control={control}
      name="pattern"
      label="Cache name"
      placeholder="*zamek*"
      help="* stands for any text, so *zamek* finds every name with “zamek” in it. Archived caches are left out."
      literal
      problem={(text) => namePatternProblem(readPattern(text))}
    />
  );
}

const CENTERS = [
  { value: 'gps', label: 'My position', icon: 'locate-outline' },
  { value: 'coordinates', label: 'Coordinates', icon: 'keypad-outline' },
  { value: 'address', label: 'Address', icon: 'home-outline' },
  { value: 'cache', label: 'Saved cache', icon: 'cube-outline' },
] as const;

function NearbyFields({ control }: Props) {
  const { value: center, onChange } = useController({ control, name: 'center' }).field;
  const { radiusKm, nearbyCaches } = LIMITS;
  return (
    <>
      <ChipChoice label="Centre" options={CENTERS} value={center} onChange={onChange} />
      {center === 'coordinates' && <CoordinatesField control={control} name="coordinates" />}
      {center === 'address' && (
        <FormField
          control={control}
          name="address"
          label="Address or place"
          placeholder="Street, town"
          problem={addressProblem}
        />
      )}
      {center === 'cache' && <CachePicker control={control} />}
      <Line gap="md" align="flex-start">
        <Column fill>
          <FormField
            control={control}
            name="radius"
            label="Radius (km)"
            help={`${radiusKm.min} to ${radiusKm.max}`}
            inputMode="decimal"
            problem={(text) => rangeProblem(readRadiusKm(text), radiusKm)}
          />
        </Column>
        <Column fill>
          <FormField
            control={control}
            name="limit"
            label="Limit"
            help={`${nearbyCaches.min} to ${nearbyCaches.max}, nearest first`}
            inputMode="numeric"
            problem={(text) => wholeRangeProblem(parseInteger(text), nearbyCaches)}
          />
        </Column>
      </Line>
      <Text variant="meta" color="inkSoft">
        Disabled and archived caches are left out.
      </Text>
    </>
  );
}

function WatchlistFields() {
  const session = useSession();
  return (
    <Card>
      <Text color="inkSoft">
        {session.status === 'signedIn'
          ? `Gets every cache that ${session.account.name} watches on the portal, disabled and archived ones too.`
          : 'Sign in to the portal to get every cache on your watchlist.'}
      </Text>
      <SignInButton />
    </Card>
  );
}

export const MODE_FIELDS = {
  codes: CodeFields,
  name: NameFields,
  nearby: NearbyFields,
  watchlist: WatchlistFields,
};
