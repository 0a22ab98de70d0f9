import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../services/ServicesContext';
import { RemoteImage } from './RemoteImage';

it('requests a failed image again when the connection returns', () => {
  render(
    <ServicesContext value={{ apiUrl: 'https://api.example.com' }}>
      <RemoteImage image={{ url: '/media/1', placeholder: '1RYKI4JwapeDeGeIgKQ2BZY=' }} size="small" label="Deck" />
    </ServicesContext>,
  );
  const getSources = () => screen.getByLabelText('Deck').props.source;
  onlineManager.setOnline(false);
  fireEvent(screen.getByLabelText('Deck'), 'error', { nativeEvent: { error: 'Timeout' } });
  const sourcesWhileOffline = getSources();

  act(() => onlineManager.setOnline(true));

  expect([sourcesWhileOffline, getSources()]).toEqual([[], [{ uri: 'https://api.example.com/media/1?size=small' }]]);
});
