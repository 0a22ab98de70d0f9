import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../api/account';
import type { User } from '../../api/session';
import { useShopConfigQuery } from '../../api/shopConfig';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { DisplayNameField } from '../shared/DisplayNameField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { IdentifierRow } from './IdentifierRow';
import { ProfileSection } from './ProfileSection';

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
          {(user.phone || isPhoneOffered) && (
            <IdentifierRow kind="phone" value={user.phone} isReadOnly={!isPhoneOffered} />
          )}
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
