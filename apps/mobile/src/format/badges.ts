import type { BadgeCode } from "@overfence/contract";
import type { LabelStyle } from "./listings";

interface BadgeStyle extends LabelStyle {
  requirement: string;
  congratulation: string;
}

export const BADGE_STYLES: Record<BadgeCode, BadgeStyle> = {
  first_listing: {
    label: "First listing",
    tone: "primary",
    requirement: "Publish a listing",
    congratulation: "Your first listing is over the fence.",
  },
  first_trade: {
    label: "First trade",
    tone: "blue",
    requirement: "Complete a trade",
    congratulation: "Your first swap is done. Here's to the next.",
  },
  five_trades: {
    label: "Five trades",
    tone: "orange",
    requirement: "Complete 5 trades",
    congratulation: "Five swaps! The street knows your name.",
  },
  twenty_trades: {
    label: "Twenty trades",
    tone: "danger",
    requirement: "Complete 20 trades",
    congratulation: "Twenty swaps. You're a local legend.",
  },
  skill_sharer: {
    label: "Skill sharer",
    tone: "purple",
    requirement: "Trade with a skill",
    congratulation: "Know-how is better shared.",
  },
};
