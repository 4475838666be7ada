const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words that show a clause is about handling a call. */
export const ADVICE_TOPICS = setOf(`
  account advice agree answer ask bank call caller card change check choose chose chosen clue code confirm correct courier dial end
  fake forget forgot forgotten fraud gave genuine give given guess hang hear heard help hint hung insist keep kept knew know known
  listen match memorise memorize mention message money number pause pay person phone police prompt proof prove question rang
  refuse remember remind repeat reply request reveal ring rung said say scam scammer send sent share speak spoke spoken stop stranger
  suspicious talk tell test text told trust verify voice volunteer wait write written wrong wrote
  private secret safe safety missing incorrect right needed required optional enough important protect step head emergency pin type email exception rude polite`);

/** Words that carry no secret by themselves. */
export const EVERYDAY_WORDS = setOf(`
  a able about above after again against ago all almost alone aloud already also although always am among an and another any anybody
  anyone anything anyway anywhere are aren't around as at away back bad be because been before behind being below best better between both
  but by calm came can can't cannot care case clear come could couldn't day did didn't do does doesn't doing don't done door doubt down during
  each early easy either else even ever every everybody everyone everything exact face fail family far fine first for from full
  get go goes gone good got had hard has hasn't have haven't he he'll he's her here herself hesitate him himself his hold home house household how however
  i i'd i'll i'm i've if in inside instead into is isn't it it'll it's its itself just last late later learn learnt leave less let let's like line
  live long look loud made make matter may maybe me mean meet met might mind minute month more most much must my myself name near need neither never new next
  no nobody none nor not note nothing now of off often ok okay old on once one online only onto or other otherwise our ours ourselves out outside over own paper
  part people pick plan please plus practice practise put quite rather ready real regardless rule same second see seem set shall she she'll she's short should shouldn't
  since so some somebody someone something soon sound start stay still straight such sure take than that that's the their theirs them themselves then there
  these they they'd they'll they're they've thing think this those though three through till time to today together too true try twice two under unless unsure
  until up upon upset urgent us use very via want was wasn't way we we'd we'll we're we've week well went were what what's whatever when whenever
  where whether which while who whoever whole whom whose why will with within without won't word work worry would wouldn't wrongly year yes yet you you'd you'll
  you're you've your yours yourself cry panic rush stall argue excuse claim decide discuss update hand move believe offer act
  love dear darling goodbye hello sorry thank busy breath breathe relax sit slow quick quiet firm gentle careful ignore block report assume treat demand require
  danger dangerous risk risky trouble trick lie liar false scared afraid frighten worried confuse desperate angry sad sob beg plead pressure hurry delay
  detail information cash gift transfer link mobile landline contact list backup fridge simple hide hidden forever read show find feel happen finish
  aunt auntie brother child children cousin dad daughter father friend gran grandad granddad grandchild grandchildren granddaughter grandma grandpa
  grandson granny husband kid mom mother mum nan nana neighbor neighbour nephew niece relative sister son uncle wife
  monday tuesday wednesday thursday friday saturday sunday christmas easter dinner lunch visit
  january february march april june july august september october november december`);
