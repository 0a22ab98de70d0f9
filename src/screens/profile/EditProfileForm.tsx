import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation, type IdentifierKind } from '../../api/account';
import type { User } from '../../api/session';
import { useShopConfigQuery } from '../../api/shopConfig';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { formatPhone } from '../../lib/phone';
import { DisplayNameField } from '../shared/DisplayNameField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { ProfileSection } from './ProfileSection';

const IDENTIFIER_ICONS = { email: 'mail-outline', phone: 'call-outline' } as const;

function IdentifierRow({ kind, value }: { kind: IdentifierKind; value: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = { icon: IDENTIFIER_ICONS[kind], accent: 'accentBlue' } as const;
  if (!value) {
    return <ListRow {...rowProps} title={t(`auth.${kind}.add`)} onPress={() => navigation.navigate('AddIdentifier')} />;
  }
  return (
    <ListRow
      {...rowProps}
      title={t(`auth.${kind}.name`)}
      subtitle={formatPhone(value)}
      trailing={<Tag label={t('profile.verified')} accent="accentLime" icon="checkmark" />}
    />
  );
}

export function EditProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const isPhoneOffered = useShopConfigQuery().data?.signInMethods.includes('phone');
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const updateProfile = useUpdateProfileMutation();
  const { submitForm } = useFormSubmit(form, updateProfile, (values) => values);

  return (
    <>
      <ScrollBody>
        <DisplayNameField control={form.control} onSubmitEditing={submitForm} />
        <ProfileSection title={t('profile.signInSection')}>
          <IdentifierRow kind="email" value={user.email} />
          {(user.phone || isPhoneOffered) && <IdentifierRow kind="phone" value={user.phone} />}
        </ProfileSection>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('common.save')}
          isDisabled={!form.formState.isDirty}
          isLoading={updateProfile.isPending}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
