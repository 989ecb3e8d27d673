export type Programme = [title: string, durationMinutes: number, description: string];

export type Genre = keyof typeof PROGRAMMES;

// prettier-ignore
export const PROGRAMMES = {
  general: [
    ['The Harbour Inspector', 90, 'A trawler drifts into port with its lights on and nobody aboard.'],
    ['The Night Desk', 45, 'The late shift at a city paper chases a story that nobody wants printed.'],
    ['Second Helpings', 30, 'Two rival cafés are forced to share one kitchen.'],
    ['The Quiz Ladder', 60, 'Five contestants, twelve rungs and only one way down.'],
    ['Marlow & Daughters', 55, "The family firm's oldest customer makes an unusual request."],
    ['Late with Ines Okafor', 65, 'Conversation, comedy and a band in the studio.'],
    ['Grüße aus Lindenau', 50, 'A village postmistress knows a little too much about everyone.'],
  ],
  nature: [
    ['Lakes of the High North', 60, 'As the ice retreats, divers and ospreys return to the mountain lakes for one short, bright summer.'],
    ['Night of the Lynx', 55, 'Thermal cameras follow a mother and her kittens through their first winter.'],
    ['Coral Cities', 50, 'A day on the reef, from the morning rush to the night hunters.'],
    ['The Long Migration', 75, 'Cranes cross three seas on a route older than any map.'],
    ['Small Gardens, Wild Lives', 30, 'What moves in when the lawn is left to grow.'],
  ],
  news: [
    ['Evening Briefing', 55, "The day's main stories, with reports from our correspondents."],
    ['Business Hour', 60, 'Markets, companies and the people who move them.'],
    ['The World Tonight', 45, 'International news and analysis.'],
    ['Headlines & Weather', 15, 'A short summary and the outlook for the week.'],
    ['The Long Interview', 40, 'One guest, one subject and time to answer.'],
    ['Fact Check', 30, "The week's loudest claims, held against the evidence."],
  ],
  films: [
    ['A Winter in Lisbon', 115, 'A piano tuner returns to the city she left, with one address and no plan.'],
    ['The Glass Orchard', 105, 'Three siblings inherit a greenhouse and the secret buried beneath it.'],
    ['The Salt Road', 110, 'A driver and a stowaway cross the desert with a cargo that neither can explain.'],
    ['Signal from Kestrel Point', 95, 'A lighthouse keeper receives a message dated next week.'],
    ['Café Mistral', 100, 'One summer, one terrace and eleven regulars.'],
    ['Last Train to Ostrava', 120, 'A night porter has six hours to find a missing passenger.'],
  ],
  regional: [
    ['Town Hall', 35, 'The council debates the new bridge.'],
    ['Valley Weather', 10, 'The forecast for the valley and the hills.'],
    ['Market Day', 45, 'Growers and makers from around the region.'],
    ['Our Street', 30, 'Neighbours tell the history of the place where they live.'],
  ],
  sport: [
    ['Alpine Cup: Night Slalom', 80, 'The second run under floodlights, live.'],
    ['Matchday', 60, 'Every goal from the weekend, with analysis.'],
    ['Northport v Eastvale', 90, 'Second meets third in the league, live from Quay Road.'],
    ['Full Time', 30, 'Reaction from the managers and the players.'],
    ['Coast Classic: Stage 4', 120, 'The riders face two climbs and a crosswind finish.'],
    ['Indoor Open: Semi-finals', 105, 'The top seed meets a qualifier who has not lost a set.'],
    ['Pit Lane', 45, 'Testing news and a lap of the new circuit.'],
  ],
  documentary: [
    ['Building the Great Bridges', 75, 'How a deck of 40,000 tonnes was lifted into place in one night.'],
    ['Deep Time', 50, 'A walk down one canyon, through two billion years.'],
    ['Empires of Clay', 60, 'What broken pots reveal about the first cities.'],
    ['The Quiet Planets', 55, 'New pictures from the edge of the solar system.'],
    ['Slow Rails', 45, 'By branch line from the mountains to the sea.'],
  ],
  lifestyle: [
    ['Slow Suppers', 30, 'A braise, a loaf and an afternoon with nothing else to do.'],
    ['Street Pantry', 30, 'The best stalls of a night market, and how to cook their dishes at home.'],
    ['The Bread Year', 45, 'A baker follows one field of rye from sowing to oven.'],
    ['Room to Breathe', 60, 'A narrow terrace house gains light without gaining a metre.'],
  ],
  concerts: [
    ['Rooftop Concerts', 100, 'The Paper Lanterns play as the sun sets over the old town.'],
    ['New This Week', 40, 'Fresh videos, chosen by viewers.'],
    ['Unplugged at the Boathouse', 60, 'Acoustic sets for an audience of forty.'],
  ],
  kids: [
    ['Pippo and the Moon Boat', 25, 'Pippo sails off to return a fallen star.'],
    ['Professor Puddle', 20, 'Why do things float? Time to get wet.'],
    ['The Treehouse Club', 30, 'A new neighbour has a very long ladder.'],
    ['Robo Ranch', 25, 'The sheep have found the remote control.'],
    ['Bedtime Stories', 15, 'A gentle tale to end the day.'],
  ],
  musicRadio: [
    ['Evening Standards', 120, 'Ballads and late takes with Mara Lind'],
    ['Live from the Cellar', 60, 'A trio set, recorded in one take'],
    ['The Drive', 120, 'New music and travel news with Theo Brandt'],
    ['Request Hour', 60, 'Your songs and the stories behind them'],
    ['The Concert Hall', 90, 'A symphony and two overtures from the winter season'],
    ['Back Roads', 60, 'Folk and country, old and new'],
    ['After Dark', 180, 'Slow electronic music until morning'],
  ],
  talkRadio: [
    ['The Daily Question', 60, 'Listeners and experts on one subject from the news'],
    ['Short Story', 30, 'New writing, read by its authors'],
    ['Extra Time', 90, 'Phone-in on the weekend of sport'],
    ['Science in the Kitchen', 45, 'Why onions make us cry, and other experiments'],
  ],
} satisfies Record<string, Programme[]>;

/** The genre's programmes, rotated so that `firstIndex` comes first. */
export function getProgrammes(genre: Genre, firstIndex = 0): Programme[] {
  const programmes: Programme[] = PROGRAMMES[genre];
  const index = firstIndex % programmes.length;
  return [...programmes.slice(index), ...programmes.slice(0, index)];
}
