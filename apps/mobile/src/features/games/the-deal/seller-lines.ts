import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ResponseType, SellerId } from '@money-quests/rules/games/the-deal';

/** Responses that can repeat within a purchase have several lines. */
export const SELLER_LINES: Record<SellerId, Record<ResponseType, MessageDescriptor[]>> = {
  vic: {
    feeFound: [
      msg`Ah. You are one of those people who read things.`,
      msg`How did that get in there?`,
    ],
    noFeeFound: [msg`No fee? I must have forgotten to add one.`],
    feeWaived: [msg`That old thing? A typing error. It is gone.`],
    feeUpheld: [msg`That one is real. I am as shocked as you are.`],
    counterAccepted: [
      msg`You wound me. Fine.`,
      msg`There goes my holiday. Agreed.`,
      msg`Only because I fear your Nana.`,
    ],
    quoteBeaten: [msg`Nobody undercuts Vic. Look at the tag now!`],
    floorReached: [msg`I cannot beat that. This is as low as I go.`],
    refused: [msg`Too far, my friend. Once more and I shut the shop.`],
    closed: [msg`Would you look at that. Lunchtime.`],
  },
  lin: {
    feeFound: [msg`Yes, there is one extra. It costs me that too.`],
    noFeeFound: [
      msg`No extras. But you were right to check.`,
      msg`It is short. I do not like small print.`,
    ],
    feeWaived: [msg`You are right. I will take it off.`],
    feeUpheld: [msg`That is a real cost. Here is my receipt for it.`],
    counterAccepted: [
      msg`Let me see. Yes, I can do that.`,
      msg`You asked politely. Agreed.`,
      msg`I have done the sum. All right.`,
    ],
    quoteBeaten: [msg`You did your homework. I can go under that.`],
    floorReached: [msg`I cannot beat it. Here is my lowest.`],
    refused: [msg`I would lose money. Please do not push again.`],
    closed: [msg`We will not agree today. Good afternoon.`],
  },
  blaze: {
    feeFound: [msg`Whoa, whoa. Do not show that bit to the camera.`],
    noFeeFound: [msg`Zero fees, chat! Clip that!`, msg`You READ it? Who does that?`],
    feeWaived: [msg`Chat is booing me. Okay! The fee is deleted.`],
    feeUpheld: [msg`No, that one is legit. I really pay for it.`],
    counterAccepted: [
      msg`Price drop! Smash that like button!`,
      msg`Okay, but tell people I was cool about it.`,
      msg`Done! This is great content.`,
    ],
    quoteBeaten: [msg`Lose to THEM? Live on stream? Never. New price!`],
    floorReached: [msg`My sponsor says this is the bottom. For real.`],
    refused: [msg`Nope! One more like that and you are blocked.`],
    closed: [msg`Blocked. Stream over.`],
  },
};
