import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildSpot } from '../../../test/builders/spots';
import { buildUser } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';

const user = buildUser();
const REJECTED_SPOT = buildSpot({ submitter: user, status: 'rejected', rejectReason: 'Blurry photo', revision: 2 });

const getButton = (name) => screen.getByRole('button', { name });

describe('My Spots', () => {
  it('shows the status and the rejection reason', async () => {
    stubPage('/me/spots', [REJECTED_SPOT]);

    await renderScreen('MySpots', { user });

    expect(getButton(/Antalya/)).toHaveTextContent(/Not approved/);
    expect(screen.getByText('Blurry photo')).toBeOnTheScreen();
  });

  it('resubmits a rejected spot with the edited name', async () => {
    stubPage('/me/spots', [REJECTED_SPOT]);
    api.onGet('/spots/spot-1').reply(200, REJECTED_SPOT);
    api.onPut('/spots/spot-1').reply(200, REJECTED_SPOT);
    const { actor } = await renderScreen('MySpots', { user });
    await pressByRole(actor, 'Edit and resend');
    await actor.paste(await screen.findByLabelText('Name'), 'Falez Havuzu');

    await pressByRole(actor, 'Send again');

    expect(getRequestBodies('put', '/spots/spot-1')).toMatchObject([
      { name: 'Falez Havuzu', photoIds: ['photo-1'], revision: 2 },
    ]);
    expect(screen.getByText('Sent for review')).toBeOnTheScreen();
  });

  describe('after a save whose response was lost', () => {
    async function saveTwice(storedName) {
      stubPage('/me/spots', [REJECTED_SPOT]);
      api.onGet('/spots/spot-1').reply(200, REJECTED_SPOT);
      const { actor } = await renderScreen('MySpots', { user });
      await pressByRole(actor, 'Edit and resend');
      await actor.paste(await screen.findByLabelText('Name'), 'Falez Havuzu ');
      api.onPut('/spots/spot-1').networkError();
      api.onGet('/spots/spot-1').reply(200, { ...REJECTED_SPOT, name: storedName, revision: 3 });
      await pressByRole(actor, 'Send again');
      await pressByRole(actor, 'Send again');
      return getRequestBodies('put', '/spots/spot-1').map((body) => body.revision);
    }

    it('continues from the revision that the save made', async () => {
      expect(await saveTwice('Falez Havuzu')).toEqual([2, 3]);
    });

    it("does not adopt the revision of somebody else's edit", async () => {
      expect(await saveTwice('Edited by staff')).toEqual([2, 2]);
    });
  });

  it('deletes a spot after a confirmation', async () => {
    stubPage('/me/spots', [buildSpot({ submitter: user })]);
    api.onDelete('/spots/spot-1').reply(() => (stubPage('/me/spots', []), [204]));
    const { actor } = await renderScreen('MySpots', { user });
    await pressByRole(actor, 'Delete Falez Bowl');

    await pressByRole(actor, 'Delete');

    expect(await screen.findByRole('heading', { name: "You haven't shared a spot yet" })).toBeOnTheScreen();
  });
});

describe('Blocked users', () => {
  it('unblocks a user', async () => {
    stubPage('/me/blocks', [{ id: 'user-2', displayName: 'Çağla Aksoy', blockedAt: '2027-01-02T09:00:00.000Z' }]);
    api.onDelete('/me/blocks/user-2').reply(() => (stubPage('/me/blocks', []), [204]));
    const { actor } = await renderScreen('BlockedUsers', { user });

    await pressByRole(actor, 'Unblock Çağla Aksoy');

    expect(await screen.findByRole('heading', { name: "You haven't blocked anyone" })).toBeOnTheScreen();
  });
});
