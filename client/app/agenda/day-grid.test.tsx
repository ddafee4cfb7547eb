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

startI18n(areas);

function renderGrid(items) {
  const handlers = {
    onVisit: jest.fn(),
    onSlot: jest.fn(),
    onRefresh: jest.fn(),
  };
  render(
    <PostContext value={owner}>
      <DayGrid agenda={{ ...agenda, items }} {...handlers} />
    </PostContext>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360 } } });
  return handlers;
}

test('the grid draws with native views, and reports presses on visits and empty slots', async () => {
  const handlers = renderGrid(agenda.items);

  fireEvent.press(
    await screen.findByLabelText('09:00, Carlos, Corte, com Bruno, Agendado'),
  );
  expect(handlers.onVisit).toHaveBeenCalledWith('cut');
  fireEvent.press(screen.getByLabelText('Agendar com Bruno às 09:45'));
  expect(handlers.onSlot).toHaveBeenCalledWith({
    barberId: 'bruno',
    date,
    time: '09:45',
  });
});

test('a 15-minute visit in a wide column shows its service beside the name', async () => {
  renderGrid([{ ...agenda.items[0], durationMin: 15 }]);
  expect(await screen.findByText('Carlos · Corte')).toBeOnTheScreen();
});
