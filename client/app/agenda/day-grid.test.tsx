import { fireEvent, render, screen } from '@testing-library/react-native';
import { PostContext } from '../../hooks/use-workplace';
import { startI18n } from '../../locales/i18n';
import * as areas from '../../locales/pt-br';
import { DayGrid } from './day-grid';

const date = '2037-03-07';
const owner = { role: 'owner', active: true, shop: { utcOffsetMin: -240 } };
const agenda = {
  date,
  columns: [
    {
      barberId: 'bruno',
      name: 'Bruno',
      active: true,
      open: [{ start: 540, end: 720 }],
      timeOff: [],
    },
  ],
  items: [
    {
      id: 'cut',
      barberId: 'bruno',
      barberName: 'Bruno',
      customerName: 'Carlos',
      services: [{ name: 'Corte' }],
      status: 'booked',
      date,
      time: '09:00',
      durationMin: 45,
    },
  ],
};

test('the grid draws with native views, and reports taps on visits and empty slots', async () => {
  startI18n(areas);
  const taps = { onVisit: jest.fn(), onSlot: jest.fn(), onRefresh: jest.fn() };
  render(
    <PostContext value={owner}>
      <DayGrid agenda={agenda} {...taps} />
    </PostContext>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360 } } });

  fireEvent.press(
    await screen.findByLabelText('09:00, Carlos, Corte, com Bruno, Agendado'),
  );
  expect(taps.onVisit).toHaveBeenCalledWith('cut');
  fireEvent.press(screen.getByLabelText('Agendar com Bruno às 09:45'));
  expect(taps.onSlot).toHaveBeenCalledWith({
    barberId: 'bruno',
    date,
    time: '09:45',
  });
});
