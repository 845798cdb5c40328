// No word here is a common first name, so a generated nickname cannot be taken for a classmate's real one.

export const FIRST_WORDS = `Agile Alpine Azure Bold Bouncy Brave Breezy Bright Brisk Bubbly Calm Cheery Chirpy Clever
  Cobalt Coastal Cosmic Cosy Crimson Curious Daring Dashing Dazzling Eager Epic Fearless Festive Fleet Friendly Frosty
  Gallant Gentle Gleaming Glowing Golden Grand Hearty Helpful Heroic Honest Jaunty Jolly Keen Kind Lively Loyal Lunar
  Magic Mellow Mighty Nifty Nimble Patient Peppy Playful Plucky Polar Quick Radiant Rapid Roving Shining Silver Snappy
  Soaring Solar Sparkly Speedy Spirited Steady Stellar Sunlit Swift Thrifty Trusty Upbeat Valiant Vivid Witty
  Zesty`.split(/\s+/);

export const SECOND_WORDS = `Albatross Alpaca Badger Bandicoot Banksia Beaver Bilby Bison Brolga Brumby Cassowary
  Cheetah Cockatoo Comet Condor Cricket Currawong Dingo Dolphin Dragon Eagle Echidna Emu Falcon Firefly Flamingo Gazelle
  Gecko Giraffe Glider Goanna Hedgehog Heron Jaguar Kangaroo Kelpie Kestrel Koala Kookaburra Lemur Leopard Llama Lorikeet
  Lynx Lyrebird Magpie Meerkat Meteor Narwhal Nebula Numbat Ocelot Octopus Orca Osprey Otter Owl Panda Panther Pelican
  Penguin Platypus Possum Potoroo Puffin Quokka Quoll Rocket Rosella Seahorse Starfish Tiger Toucan Turtle Wagtail
  Wallaby Waratah Wattle Wombat Zebra`.split(/\s+/);
